import { CommonActions } from '@react-navigation/native';
import type { ApplyParams } from '../../../../navigation/params/apply';
import type { AppNavigation } from '../../../../navigation/stack';

/** Leaves only Home under the result, so that Back cannot reach the submitted form. */
export function resetToResult<Name extends 'Acknowledgement' | 'SubmitQueued'>(
  navigation: AppNavigation,
  name: Name,
  params: ApplyParams[Name],
): void {
  const homeKey = navigation.getState().routes[0]?.key;
  navigation.dispatch(
    CommonActions.reset({
      index: 1,
      routes: [
        { name: 'Home', key: homeKey },
        { name, params },
      ],
    }),
  );
}
