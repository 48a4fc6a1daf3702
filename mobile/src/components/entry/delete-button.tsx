import { eventLabel } from '@potty/core/entry-rows';
import { listNames, type Names } from '@potty/core/names';
import { compareText } from '@potty/core/order';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactNode, useState } from 'react';
import { Button } from '@/components/controls/button';
import { confirm } from '@/components/controls/confirm';
import { ErrorNotice } from '@/components/controls/error-notice';
import { useNames } from '@/lib/hooks/use-names';
import { entriesOf, type LoggedRow, type RowAddress } from '@/lib/log/rows';
import { phone } from '@/lib/this-phone';

const MOST_NAMED = 4;

function lossOf(row: LoggedRow, names: Names): string {
  const dogs = listNames(row.dogIds.map(names.dog).sort(compareText), MOST_NAMED);
  const others = entriesOf(row).filter((entry) => !row.parts.includes(entry));
  const also = others.length > 0 ? `, with its ${eventLabel(others)},` : '';
  return `This removes “${eventLabel(row.parts)}” (${dogs})${also} from every phone in the family. It can't be undone.`;
}

interface DeleteButtonProps {
  row: LoggedRow;
  address: RowAddress;
  onDeleted: () => void;
}

export function DeleteButton({ row, address, onDeleted }: DeleteButtonProps): ReactNode {
  const names = useNames();
  const [failure, setFailure] = useState<Error | null>(null);
  const noun = address.alone ? 'part' : 'entry';
  const askToDelete = async (): Promise<void> => {
    const question = { title: `Delete this ${noun}?`, message: lossOf(row, names) };
    if (!(await confirm({ ...question, confirmLabel: 'Delete', destructive: true }))) return;
    await phone.rows.delete(address);
    onDeleted();
  };
  return (
    <>
      <ErrorNotice error={failure} />
      <Button
        kind="danger"
        icon={Trash}
        label={`Delete ${noun}`}
        onPress={() => void askToDelete().catch(setFailure)}
      />
    </>
  );
}
