import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import * as entry from '../service/entry';

/** One request to the auth service, with its spinner and its failure. */
export function useEntry<Input = void>(
  request: (service: typeof entry, input: Input) => Promise<unknown>,
): UseMutationResult<unknown, Error, Input> {
  return useMutation({ mutationFn: (input) => request(entry, input), gcTime: 0 });
}
