/** iOS draws the widget by itself, from a timeline that the app hands it. */
import { HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  accessibilityLabel,
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
} from '@expo/ui/swift-ui/modifiers';
import { glanceTimeline } from '@potty/core/glance';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import { palettes, radius, size, space } from '@/theme';
import { phone } from '../this-phone';
import { WIDGET_NAME, widgetCard, type GlanceSource, type WidgetCard } from './widget-card';
import { widgetLinkMaker } from './widget-link';

const LOOK = { palettes, radius, size, space };
const ROWS = { medium: 2, large: 5 };

interface WidgetProps {
  medium: WidgetCard<string>;
  large: WidgetCard<string>;
  look?: typeof LOOK;
}

/** Runs in the widget's own process, where only its arguments and Expo UI exist. */
function PottyWidget(props: WidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  const look = props.look;
  // The system's placeholder has no props.
  if (!look) return <Text>Puppy Potty Log</Text>;
  const colors = environment.colorScheme === 'dark' ? look.palettes.dark : look.palettes.light;
  const card = environment.widgetFamily === 'systemLarge' ? props.large : props.medium;
  // A tinted home screen paints every solid shape white, which would hide a button's label.
  const buttonGround = environment.widgetRenderingMode === 'accented' ? colors.accentTint + '33' : colors.accentTint;
  const isAlone = card.rows.length === 1;

  const line = (text: string, textStyle: 'title2' | 'footnote' | 'caption2', color: string): JSX.Element => (
    <Text
      modifiers={[
        font({ textStyle, weight: textStyle === 'caption2' ? 'regular' : 'semibold' }),
        foregroundStyle(color),
        lineLimit(1),
        minimumScaleFactor(0.7),
      ]}
    >
      {text}
    </Text>
  );
  const rows = card.rows.map((row) => {
    const Stack = isAlone ? VStack : HStack;
    return (
      <Stack key={row.dogId} spacing={look.space.sm}>
        <HStack>
          <VStack alignment="leading" spacing={0}>
            {line(row.name, 'footnote', colors.text)}
            {line(row.headline, isAlone ? 'title2' : 'footnote', row.due ? colors.attention : colors.accent)}
            {line(row.lastPotty, 'caption2', colors.quiet)}
          </VStack>
          <Spacer minLength={0} />
        </HStack>
        <HStack spacing={look.space.sm}>
          {row.buttons.map((button) => (
            <Link key={button.label} destination={button.press} modifiers={[accessibilityLabel(button.spoken)]}>
              <HStack
                modifiers={[
                  frame({ maxWidth: isAlone ? look.size.column : 92, minHeight: look.size.target }),
                  background(buttonGround),
                  cornerRadius(look.radius.control),
                ]}
              >
                {line(button.label, 'footnote', colors.text)}
              </HStack>
            </Link>
          ))}
        </HStack>
      </Stack>
    );
  });
  return (
    <VStack alignment="leading" spacing={look.space.xs} modifiers={[containerBackground(colors.card, 'widget')]}>
      {rows}
      {card.note ? line(card.note, 'footnote', colors.quiet) : null}
    </VStack>
  );
}

const widget = createWidget(WIDGET_NAME, PottyWidget);

export async function drawWidget({ dogs, now, failure }: GlanceSource): Promise<void> {
  const linkFor = await widgetLinkMaker(phone.log);
  const { clockOffset } = phone.log.store.getState();
  widget.updateTimeline(
    glanceTimeline(dogs, now).map((moment) => ({
      date: new Date(moment.at - clockOffset),
      props: {
        medium: widgetCard(moment.dogs, ROWS.medium, failure, linkFor),
        large: widgetCard(moment.dogs, ROWS.large, failure, linkFor),
        look: LOOK,
      },
    })),
  );
}
