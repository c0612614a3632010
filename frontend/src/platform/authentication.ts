import type { AuthProvider, SignInRequest } from '@saanjh/contracts/account/auth';

export interface AuthBrowser {
  /** Runs the authorization code flow with PKCE. Resolves with null when the member closes the browser. */
  authorize(provider: AuthProvider): Promise<SignInRequest | null>;
}

export interface BiometricPrompt {
  title: string;
  cancelLabel: string;
}

export interface Biometrics {
  isAvailable(): Promise<boolean>;
  /** Binds `userId` to the fingerprints and faces enrolled now. Adding one later ends the enrolment. */
  enrollUser(userId: string, prompt: BiometricPrompt): Promise<boolean>;
  /** Resolves with false when the member cancels, the check fails or the enrolment has ended. */
  authenticateUser(userId: string, prompt: BiometricPrompt): Promise<boolean>;
  removeEnrollment(userId: string): Promise<void>;
}
