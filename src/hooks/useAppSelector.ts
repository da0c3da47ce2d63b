import {useSelector} from 'react-redux';

import type {RootState} from 'src/redux/store';

import {useIsScreenVisible} from './useIsScreenVisible';

const treatAsEqual = (): boolean => true;

/** Selects from the store. A screen that is not visible keeps its last value. */
export function useAppSelector<Value>(
  selector: (state: RootState) => Value,
): Value {
  return useSelector(selector, useIsScreenVisible() ? Object.is : treatAsEqual);
}
