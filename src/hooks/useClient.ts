import {useSelector} from 'react-redux';

import {selectClient} from 'src/redux/clientSelectors';
import type {RootState} from 'src/redux/store';
import type {Client} from 'src/storage/profile';

function isSameOrDeleted(
  previous: Client | undefined,
  next: Client | undefined,
): boolean {
  return next === previous || next === undefined;
}

/** After a deletion it keeps the last record, while the screen closes. */
export function useClient(clientId: string): Client {
  const client = useSelector(
    (state: RootState) => selectClient(state, clientId),
    isSameOrDeleted,
  );
  if (client === undefined) {
    throw new Error(`A screen was opened for unknown clientId ${clientId}`);
  }
  return client;
}
