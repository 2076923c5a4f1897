import { composeAsync, isAvailableAsync } from 'expo-mail-composer';
import { Problem } from '@/lib/model/problem';
import { temporaryFile } from '../share/folders';
import { subjectOf, type ComposeMail } from './types';

export const composeMail = (async (to, attachment) => {
  if (!(await isAvailableAsync())) throw new Problem('workflows.noMailAccount');
  const { status } = await composeAsync({
    recipients: [to],
    subject: subjectOf(attachment),
    attachments: [temporaryFile(attachment).uri],
  });
  if (status === 'cancelled') throw new Problem('common.cancelled');
}) satisfies ComposeMail;
