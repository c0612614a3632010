import type { Account } from '@saanjh/contracts/account/users';
import { createContext, useContext } from 'react';

/** An account that has finished profile setup. */
export interface MemberAccount extends Account {
  handle: string;
}

export function isMemberAccount(account: Account): account is MemberAccount {
  return account.handle !== null;
}

export const AccountContext = createContext<MemberAccount | null>(null);

export function useAccount(): MemberAccount {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount must be called on a screen that requires a signed-in member');
  return account;
}
