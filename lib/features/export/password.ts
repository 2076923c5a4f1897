import { create } from 'zustand';
import { i18n } from '@/lib/i18n';
import { updateDocument } from '../library/documents';
import { confirm } from '../notices/questions';
import { requirePro } from '../pro/limits';

export const PASSWORD_LENGTH = { min: 4, max: 64 };

export function isValidPassword(password: string) {
  const { length } = [...password.normalize('NFC')];
  return length >= PASSWORD_LENGTH.min && length <= PASSWORD_LENGTH.max;
}

/** Only the wish is stored. The password is asked for at each export. Removing protection needs no Pro. */
export async function setProtection(documentId: string, passwordProtected: boolean) {
  if (passwordProtected) requirePro();
  const agreed =
    passwordProtected ||
    (await confirm({
      title: i18n.t('export.password.removeTitle'),
      message: i18n.t('export.password.removeMessage'),
      confirmLabel: i18n.t('export.password.remove'),
      destructive: true,
    }));
  if (agreed) await updateDocument(documentId, { passwordProtected });
}

interface Request {
  title: string;
  answer(password: string | null): void;
}

export const usePasswordRequest = create<{ request: Request | null }>(() => ({ request: null }));

/** Asks twice for the password of the document with this title. Null if the user cancels. */
export function askPassword(title: string) {
  usePasswordRequest.getState().request?.answer(null);
  return new Promise<string | null>((resolve) => {
    function answer(password: string | null) {
      usePasswordRequest.setState({ request: null });
      resolve(password);
    }
    usePasswordRequest.setState({ request: { title, answer } });
  });
}
