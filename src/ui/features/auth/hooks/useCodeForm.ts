import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '@data/api/errors';
import { useAuth } from '@data/session/contexts';
import { LIMITS } from '@domain/generated/catalog';
import { formatError } from '@ui/shared/format/errors';
import { useAction, type Action } from '@ui/shared/hooks/useAction';

const { codeLength } = LIMITS.signIn;

interface CodeForm {
  code: string;
  errorMessage: string | undefined;
  /** Keeps the digits of `text`, and submits a complete code. */
  changeCode: (text: string) => void;
  submit: Action<[code: string]>;
}

export function useCodeForm(email: string): CodeForm {
  const { t } = useTranslation();
  const { verifyCode } = useAuth();
  const [code, setCode] = useState('');
  const [errorMessage, setErrorMessage] = useState<string>();

  const submit = useAction(async (submittedCode: string) => {
    if (submittedCode.length < codeLength) {
      setErrorMessage(t('auth.code.incomplete'));
      return;
    }
    try {
      await verifyCode(email, submittedCode);
    } catch (error) {
      if (!hasErrorCode(error, 'invalid_sign_in_code')) {
        throw error;
      }
      setCode('');
      setErrorMessage(formatError(error));
    }
  });

  function changeCode(text: string): void {
    const digits = text.replace(/\D/g, '').slice(0, codeLength);
    setCode(digits);
    setErrorMessage(undefined);
    if (digits.length === codeLength) {
      submit.run(digits);
    }
  }

  return { code, errorMessage, changeCode, submit };
}
