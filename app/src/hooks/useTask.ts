import {
  useIsMutating,
  useMutation,
  useQueryClient,
  type MutationKey,
  type UseMutationOptions,
} from '@tanstack/react-query';

export interface Task<Input = void, Result = void> {
  /** `onDone` is not called once the screen has gone. */
  start: (input: Input, onDone?: (result: Result) => void) => void;
  isRunning: boolean;
  /** This is the input of the run that this hook started, and null once that has ended. */
  pendingInput: Input | null;
  result: Result | undefined;
}

type Options<Input, Result> = UseMutationOptions<Result, Error, Input> & {
  mutationKey: MutationKey;
};

/** A mutation that a second tap does not start again, even before its button has rendered as busy. */
export function useTask<Input = void, Result = void>(
  options: Options<Input, Result>,
): Task<Input, Result> {
  const { mutationKey } = options;
  const client = useQueryClient();
  const mutation = useMutation(options);

  return {
    start(input, onDone) {
      if (client.isMutating({ mutationKey }) === 0) mutation.mutate(input, { onSuccess: onDone });
    },
    isRunning: useIsMutating({ mutationKey }) > 0,
    pendingInput: mutation.isPending ? mutation.variables : null,
    result: mutation.data,
  };
}
