import { cpSync } from 'node:fs';
import { openDatabase } from '../server/src/database/open';
import { button, expect, feedRows, test } from './support/world';

const codeField = (page) => page.getByRole('textbox', { name: 'Family code' });

async function restart({ server }, storage, meanwhile = () => {}) {
  await server.stop();
  await server.database.close();
  meanwhile();
  await server.start(await openDatabase(storage));
}

test('a member whom a copied data folder lacks keeps the log, enters the code and puts it back', async ({
  world,
}, info) => {
  const [dataDir, copy] = [info.outputPath('data'), info.outputPath('copy')];
  await restart(world, { dataDir });
  const { code, serverEntries } = await world.seedFamily();
  await restart(world, { dataDir }, () => cpSync(dataDir, copy, { recursive: true }));
  const lee = await world.phone({ path: '/join?name=Lee' });
  await codeField(lee).fill(code);
  await button(lee, 'Pee outside').click();
  await expect.poll(serverEntries).toHaveLength(1);
  const [{ id, loggedBy }] = await serverEntries();

  await restart(world, { dataDir: copy });
  await button(lee, 'Enter code').click();
  await codeField(lee).fill(code);
  await expect(feedRows(lee)).toContainText(['Lee']);
  await expect.poll(serverEntries).toMatchObject([{ id, loggedBy }]);
});

test('when the data is lost, one member puts the log on the new server, one rejoins and one starts over', async ({
  world,
}) => {
  const entries = [{ type: 'meal', at: Date.now(), by: 1 }];
  const [sam, lee, kim] = (await world.family({ members: ['Sam', 'Lee', 'Kim'], entries })).phones;
  await restart(world, { memory: true });
  await button(lee, 'Water').click();

  await button(sam, 'Reconnect').click();
  await button(sam, 'Put this log on the server').click();
  await button(sam, 'Upload log').click();
  const code = await sam.getByTestId('family-code').innerText();
  await button(lee, 'Reconnect').click();
  await codeField(lee).fill(code);
  await button(sam, 'Back').click();
  for (const page of [sam, lee]) await expect(feedRows(page)).toContainText([/Water.*Lee/, /Meal.*Lee/]);

  await button(kim, 'Reconnect').click();
  await button(kim, 'Start over').click();
  await button(kim, 'Erase').click();
  await expect(button(kim, 'Create family')).toBeVisible();
});
