import { recoveryLink } from '@potty/core/recovery-link';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useEffect, type ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { confirm } from '@/components/controls/confirm';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Notice } from '@/components/controls/notice';
import { Screen } from '@/components/controls/screen';
import { Text } from '@/components/controls/text';
import { usePhones } from '@/components/family/use-phones';
import { UnreachableError } from '@/lib/api/errors';
import { serverUrl } from '@/lib/api/server-url';
import { useLog } from '@/lib/hooks/use-log';
import { copyText } from '@/lib/sharing/copy-text';
import { shareText } from '@/lib/sharing/share-text';
import { phone } from '@/lib/this-phone';

/** The request may have got through, and only its reply been lost. */
const REPLY_LOST = 'The connection dropped, and an earlier link may have stopped working. Connect and make a new one.';

/** A full phone must still be able to make a link, so a failure to save this stops nothing. */
async function noteUnseen(recoveryLinkUnseen: boolean): Promise<void> {
  await phone.log.updatePreferences(() => ({ recoveryLinkUnseen })).catch(() => undefined);
}

function askToReplace(): Promise<boolean> {
  const message = 'The link that you have now will stop working.';
  return confirm({ title: 'Replace your link?', message, confirmLabel: 'Replace' });
}

/** Asks the server afresh, so that a saved link is never replaced without the question. */
async function makeLink(): Promise<string | null> {
  if ((await phone.account.phones()).hasRecoveryLink && !(await askToReplace())) return null;
  await noteUnseen(true);
  const secret = await phone.account.newRecoverySecret().catch((cause: unknown) => {
    throw cause instanceof UnreachableError ? new Error(REPLY_LOST, { cause }) : cause;
  });
  return recoveryLink(serverUrl(), secret);
}

function NewLink({ link }: { link: string }): ReactNode {
  const copy = useMutation({ mutationFn: copyText });
  const share = useMutation({ mutationFn: shareText });
  const copied = copy.isSuccess || share.data === 'copied';
  useEffect(() => void noteUnseen(false), []);
  return (
    <Card>
      <Notice tone="attention">Save it now: it is shown only once. Whoever has it can become you.</Notice>
      <Text testID="recovery-link" selectable variant="small" color="accent">
        {link}
      </Text>
      <ErrorNotice error={copy.error ?? share.error} />
      <Button icon={copied ? Check : Copy} label={copied ? 'Copied' : 'Copy link'} onPress={() => copy.mutate(link)} />
      <Button kind="plain" icon={Share} label="Send to myself" onPress={() => share.mutate(link)} />
    </Card>
  );
}

function SavedLinkNotice({ inDoubt }: { inDoubt: boolean }): ReactNode {
  return inDoubt ? (
    <Notice tone="attention">
      Your last new link was never shown, so a link that you saved may not work. Replace it.
    </Notice>
  ) : (
    <Notice tone="good">You have a link. If it is lost or someone has seen it, replace it.</Notice>
  );
}

export function RecoveryLinkScreen(): ReactNode {
  const phones = usePhones();
  const hasLink = phones.data?.hasRecoveryLink;
  const isUnseen = useLog(({ preferences }) => preferences.recoveryLinkUnseen === true);
  const making = useMutation<string | null, Error, { wasUnseen: boolean }>({
    mutationFn: makeLink,
    onSettled: () => void phones.refetch(),
  });
  // A link that is on its way has not gone missing yet.
  const inDoubt = making.isPending ? making.variables.wasUnseen : isUnseen;
  return (
    <Screen title="Recovery link">
      <Text variant="small" color="quiet">
        If you lose or change your phone, this link makes the new one you again, with your entries and your role, and
        puts the old one out. It works once. Keep it off this phone, such as in a password manager.
      </Text>
      {making.data ? (
        <NewLink link={making.data} />
      ) : (
        <>
          {hasLink && !making.isError && <SavedLinkNotice inDoubt={inDoubt} />}
          <ErrorNotice error={making.error} />
          <Button
            kind={hasLink ? 'plain' : 'main'}
            label={hasLink ? 'Replace link' : 'Make link'}
            busy={making.isPending}
            onPress={() => making.mutate({ wasUnseen: isUnseen })}
          />
        </>
      )}
    </Screen>
  );
}
