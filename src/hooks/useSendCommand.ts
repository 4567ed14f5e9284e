import { useRef } from 'react';
import type { Endpoint, InputOf, OutputOf } from '@persiana/contracts/core/endpoint';
import { ApiError } from '@/services/api/ApiError';
import { callApi } from '@/services/api/callApi';
import { generateId } from '@/services/generateId';
import { announceChanges } from '@/services/live/changeListeners';

export type CommandInput<E extends Endpoint> = Omit<InputOf<E>, 'commandId'>;

/**
 * Sends a command and refreshes the cached reads. Its `commandId` is kept until the outcome is known,
 * so that trying again after a timeout cannot run it twice.
 */
export function useSendCommand<E extends Endpoint>(endpoint: E) {
  const commandId = useRef<string | null>(null);

  return async function sendCommand(input: CommandInput<E>): Promise<OutputOf<E>> {
    commandId.current ??= generateId();
    try {
      const command = { ...input, commandId: commandId.current } as unknown as InputOf<E>;
      const output = await callApi(endpoint, command);
      commandId.current = null;
      announceChanges();
      return output;
    } catch (error) {
      if (error instanceof ApiError && error.code === 'command_reused') commandId.current = null;
      throw error;
    }
  };
}
