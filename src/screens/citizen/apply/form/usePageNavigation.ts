import type { FormPage } from '@arzi/domain';
import { usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { Keyboard } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { hasError, type DefinitionForm } from '../../../../components/form';
import { isBackAction } from '../../../../navigation/isBackAction';
import type { ScreenProps } from '../../../../navigation/stack';

/** Moves through the pages that have a visible field. Back goes to the previous page. */
export function usePageNavigation(
  form: DefinitionForm,
  allPages: FormPage[],
  { route, navigation }: ScreenProps<'ApplicationForm'>,
) {
  const { draftId, pageIndex = 0, returnsToReview, errorsByKey } = route.params;
  const pages = useStore(
    form.store,
    useShallow(({ evaluation }) =>
      allPages.filter(({ fields }) =>
        fields.some(({ key }) => !evaluation.hiddenKeys.includes(key)),
      ),
    ),
  );
  const page = pages.find(other => other === allPages[pageIndex]) ?? pages[0];
  const position = page ? pages.indexOf(page) : 0;
  const previousPage = pages[position - 1];

  function openPage(nextPage: FormPage) {
    navigation.setParams({
      pageIndex: allPages.indexOf(nextPage),
      errorsByKey: undefined,
    });
  }

  usePreventRemove(previousPage !== undefined, ({ data }) => {
    if (previousPage && isBackAction(data.action)) {
      openPage(previousPage);
    } else {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    form.scrollRef.current?.scrollTo({ y: 0, animated: false });
    if (errorsByKey) {
      form.showErrors(errorsByKey);
    }
  }, [form, page, errorsByKey]);

  function continueIfValid() {
    const evaluation = form.validateFields(page?.fields);
    if (!evaluation) {
      return;
    }
    Keyboard.dismiss();
    const invalidPage = pages.find(({ fields }) =>
      hasError(evaluation.errorsByKey, fields),
    );
    const followingPage = returnsToReview ? undefined : pages[position + 1];
    if (followingPage) {
      openPage(followingPage);
    } else if (invalidPage) {
      navigation.setParams({
        pageIndex: allPages.indexOf(invalidPage),
        errorsByKey: evaluation.errorsByKey,
      });
    } else {
      navigation.navigate('Review', { draftId });
    }
  }

  return { page, position, pageCount: pages.length, continueIfValid };
}
