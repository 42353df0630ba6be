import { ARGUMENT_FACTORIES } from './commandArguments';
import { createRandomSource } from './randomSource';

/** `createAction(seed, store)` returns the command's thunk with a random argument that fits the store. */
export const COMMANDS = Object.entries(ARGUMENT_FACTORIES).flatMap(([modulePath, factories]) =>
  Object.entries(factories).map(([exportName, createArgument]) => ({
    name: `${modulePath}.${exportName}`,
    createAction(seed, store) {
      const command = jest.requireActual(`../../src/${modulePath}`)[exportName];
      return command(createArgument(createRandomSource(seed, store.getState().tables)));
    },
  })),
);
