export interface StudioTables {
  stories: { id: string; userId: string; ciphertext: Buffer; createdAt: Date };
}
