import type { Dependencies } from '../../dependencies.ts';
import { runPairTransaction } from '../friends/pairTransaction.ts';
import { deleteFriendships, type UserPair } from '../friends/queries.ts';
import { deleteBlock, insertBlock } from './queries.ts';

export function blockUser(dependencies: Dependencies, pair: UserPair): Promise<void> {
  return runPairTransaction(dependencies, pair, async transaction => {
    await insertBlock(transaction, pair, dependencies.clock.getCurrentTime());
    await deleteFriendships(transaction, pair, ['pending', 'accepted']);
  });
}

export function unblockUser(dependencies: Dependencies, pair: UserPair): Promise<void> {
  return runPairTransaction(dependencies, pair, transaction => deleteBlock(transaction, pair));
}
