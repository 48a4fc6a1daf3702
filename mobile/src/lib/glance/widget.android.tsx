// The library calls these components itself, outside React, where the compiler's hooks would fail.
'use no memo';

import type { JSX } from 'react';
import {
  FlexWidget,
  requestWidgetUpdate,
  TextWidget,
  type HexColor,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import { palettes, radius, size, space, textStyles, type ColorName } from '@/theme';
import { WIDGET_NAME, widgetCard, type ButtonPress, type GlanceSource, type WidgetCard } from './widget-card';

type Card = WidgetCard<ButtonPress>;
type Colors = Record<ColorName, HexColor>;

const ROW_HEIGHT = size.target + space.xs;
const NOTE_HEIGHT = 18;

function line(text: string, variant: keyof typeof textStyles, color: HexColor): JSX.Element {
  const { fontSize, fontWeight } = textStyles[variant];
  return <TextWidget text={text} maxLines={1} truncate="END" style={{ fontSize, fontWeight, color }} />;
}

function buttons(
  row: Card['rows'][number],
  colors: Colors,
  width: { flex: 1; width: 0 } | { width: number },
): JSX.Element[] {
  return row.buttons.map(({ label, spoken, press }) => (
    <FlexWidget
      key={label}
      clickAction="LOG"
      clickActionData={{ press: JSON.stringify(press) }}
      accessibilityLabel={spoken}
      style={{
        ...width,
        height: size.target,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radius.control,
        backgroundColor: colors.accentTint,
      }}
    >
      <TextWidget text={label} style={{ fontSize: 13, fontWeight: '600', textAlign: 'center', color: colors.text }} />
    </FlexWidget>
  ));
}

function DogRow({
  row,
  isAlone,
  colors,
}: {
  row: Card['rows'][number];
  isAlone: boolean;
  colors: Colors;
}): JSX.Element {
  const ink = row.due ? colors.attention : colors.accent;
  const across = { width: 'match_parent', flexDirection: 'row', alignItems: 'center', flexGap: space.sm } as const;
  if (!isAlone) {
    return (
      <FlexWidget style={across}>
        <FlexWidget style={{ flex: 1, width: 0 }}>
          {line(row.name, 'smallStrong', colors.text)}
          {line(row.headline, 'caption', ink)}
        </FlexWidget>
        {buttons(row, colors, { width: 68 })}
      </FlexWidget>
    );
  }
  return (
    <FlexWidget style={{ width: 'match_parent', flexGap: space.xs }}>
      <FlexWidget style={across}>
        <FlexWidget style={{ flex: 1, width: 0 }}>{line(row.name, 'smallStrong', colors.text)}</FlexWidget>
        {line(row.lastPotty, 'caption', colors.quiet)}
      </FlexWidget>
      {line(row.headline, 'heading', ink)}
      <FlexWidget style={across}>{buttons(row, colors, { flex: 1, width: 0 })}</FlexWidget>
    </FlexWidget>
  );
}

function PottyWidget({ card: { rows, note }, scheme }: { card: Card; scheme: keyof typeof palettes }): JSX.Element {
  const colors = palettes[scheme] as Colors;
  // The library draws a picture, whose text a screen reader cannot see.
  const spoken = [...rows.map(({ name, headline }) => `${name}: ${headline}`), note].join('. ');
  return (
    <FlexWidget
      clickAction="OPEN_APP"
      accessibilityLabel={spoken}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        justifyContent: 'center',
        flexGap: space.xs,
        paddingHorizontal: space.lg,
        borderRadius: radius.sheet,
        backgroundColor: colors.card,
      }}
    >
      {rows.map((row) => (
        <DogRow key={row.dogId} row={row} isAlone={rows.length === 1} colors={colors} />
      ))}
      {note && line(note, 'caption', colors.quiet)}
    </FlexWidget>
  );
}

function widgetFor({ height }: WidgetInfo, { dogs, now, failure }: GlanceSource): WidgetRepresentation {
  const room = Math.max(1, Math.floor((height - 2 * space.sm - NOTE_HEIGHT) / ROW_HEIGHT));
  const dogsNow = dogs.map((glanceAt) => glanceAt(now));
  const card = widgetCard(dogsNow, room, failure, (press) => press);
  return { light: <PottyWidget card={card} scheme="light" />, dark: <PottyWidget card={card} scheme="dark" /> };
}

export function drawWidget(source: GlanceSource): Promise<void> {
  return requestWidgetUpdate({ widgetName: WIDGET_NAME, renderWidget: (info) => widgetFor(info, source) });
}
