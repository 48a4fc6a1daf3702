import { inviteLink } from '@potty/core/code';
import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share from 'lucide-react-native/icons/share';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/controls/card';
import { confirm } from '@/components/controls/confirm';
import { ErrorNotice } from '@/components/controls/error-notice';
import { Text } from '@/components/controls/text';
import { serverUrl } from '@/lib/api/server-url';
import { copyText } from '@/lib/sharing/copy-text';
import { shareText } from '@/lib/sharing/share-text';
import { phone } from '@/lib/this-phone';
import { BLACK, radius, space, WHITE } from '@/theme';

export function InviteCard({ code }: { code: string }): ReactNode {
  const copy = useMutation({ mutationFn: copyText });
  const regenerate = useMutation({ mutationFn: () => phone.account.regenerateCode() });
  const share = useMutation({ mutationFn: shareText });
  const link = inviteLink(serverUrl(), code);
  const copied = copy.data === code;
  const linkCopied = share.data === 'copied' && share.variables === link;

  async function askToRegenerate(): Promise<void> {
    const confirmed = await confirm({
      title: 'Regenerate the code?',
      message: `${code} will stop working. Everyone who has already joined stays in the family.`,
      confirmLabel: 'Regenerate',
    });
    if (confirmed) regenerate.mutate();
  }

  return (
    <Card>
      <Text
        testID="family-code"
        selectable
        variant="display"
        color="accent"
        maxFontSizeMultiplier={1.3}
        centered
        style={styles.code}
      >
        {code}
      </Text>
      {/* Dark on white in both schemes: not every camera reads an inverted code. */}
      <View accessible role="img" aria-label="QR code to join this family" style={styles.qr}>
        <QRCode value={link} size={160} color={BLACK} backgroundColor={WHITE} />
      </View>
      <Text variant="caption" color="quiet" centered>
        In the app, choose Join family, then type or scan this. With no app, any camera opens it in the browser. Anyone
        with the code can join.
      </Text>
      <ErrorNotice error={regenerate.error ?? copy.error ?? share.error} />
      <Button icon={copied ? Check : Copy} label={copied ? 'Copied' : 'Copy code'} onPress={() => copy.mutate(code)} />
      <Button
        kind="plain"
        icon={linkCopied ? Check : Share}
        label={linkCopied ? 'Link copied' : 'Share invite link'}
        onPress={() => share.mutate(link)}
      />
      <Button
        kind="link"
        icon={RefreshCw}
        label="Regenerate code"
        busy={regenerate.isPending}
        onPress={() => void askToRegenerate()}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  code: { letterSpacing: 6 },
  qr: { alignSelf: 'center', padding: space.lg, borderRadius: radius.control, backgroundColor: WHITE },
});
