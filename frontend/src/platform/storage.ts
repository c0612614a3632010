/** Unencrypted storage. Member data reaches it only through `services/storage/encryptedStore`. */
export interface KeyValueStore {
  getItems(keys: string[]): Promise<(string | null)[]>;
  setItems(entries: [key: string, value: string][]): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  listKeys(): Promise<readonly string[]>;
}

/** The keychain or keystore. On iOS its values outlive an uninstall. */
export interface SecretStore {
  getSecret(name: string): Promise<string | null>;
  setSecret(name: string, value: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

/** AES-256-GCM and SHA-256. Keys, ciphertexts and digests are base64. */
export interface Cipher {
  generateKey(): Promise<string>;
  /** Returns nonce (12 bytes), ciphertext and tag (16 bytes), concatenated. */
  encryptText(key: string, plaintext: string, associatedData: string): Promise<string>;
  /** Rejects when `key` or `associatedData` differs from the one used to encrypt. */
  decryptText(key: string, ciphertext: string, associatedData: string): Promise<string>;
  computeDigest(text: string): Promise<string>;
}
