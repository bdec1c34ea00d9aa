import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import {useTranslation} from 'react-i18next';

import {requestSignInCode} from '../../api/auth';
import type {Language} from '../../api/types';
import {useApiClient} from '../../context/ApiClientContext';

/** Mails a code, in the app's language, to the address that is passed to `mutate`. */
export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const client = useApiClient();
  const {i18n} = useTranslation();
  return useMutation({
    mutationFn: email => requestSignInCode(client, {email, language: i18n.language as Language}),
  });
}
