import type { ReactNode } from 'react';
import { SheetHost } from '@/components/home/sheet-host';
import { Tabs } from '@/components/navigation/tabs';

export default function TabsLayout(): ReactNode {
  return (
    <SheetHost>
      <Tabs />
    </SheetHost>
  );
}
