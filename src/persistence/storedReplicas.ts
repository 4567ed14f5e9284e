import type { Topic } from '@persiana/contracts/core/events';
import { runExclusive } from './deviceLock';
import { deviceStorage } from './deviceStorage';

const KEY_PREFIX = 'replica.';
/** Raise it when a stored record changes shape, so that devices download everything again. */
const FORMAT_VERSION = 1;

const getOwnerPrefix = (ownerId: string) => `${KEY_PREFIX}${FORMAT_VERSION}.${ownerId}.`;

export function getReplicaKey(ownerId: string, topic: Topic): string {
  return getOwnerPrefix(ownerId) + topic;
}

/** Takes the replica's lock, so that a download in progress is erased too. */
export function purgeReplica(ownerId: string, topic: Topic): Promise<void> {
  const replicaKey = getReplicaKey(ownerId, topic);
  return runExclusive(replicaKey, async () =>
    deviceStorage.removeItems(await deviceStorage.listKeys(replicaKey)),
  );
}

/** Erases the copies of every business and branch that is not in `ownerIds`. */
export async function purgeOtherReplicas(ownerIds: string[]): Promise<void> {
  const keptPrefixes = ownerIds.map(getOwnerPrefix);
  const keys = await deviceStorage.listKeys(KEY_PREFIX);
  await deviceStorage.removeItems(
    keys.filter((key) => !keptPrefixes.some((prefix) => key.startsWith(prefix))),
  );
}
