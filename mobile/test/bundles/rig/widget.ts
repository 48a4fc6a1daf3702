import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import vm from 'node:vm';
import { build } from 'esbuild';
import { root } from '../../../../scripts/run.js';

const NAME = 'PottyWidget';
const ON_HOME_SCREEN = { widgetName: NAME, widgetId: 1, width: 320, height: 150 };
const FOLDER = `${root}node_modules/expo-widgets/bundle`;

/** As in the library's own Metro build, these packages become its stubs, and what a stub lacks is undefined. */
const stubs = {
  name: 'stubs',
  setup({ onResolve, onLoad }) {
    const filter = /^(expo|expo-modules-core|react|react\/jsx-runtime|react-native|react-native[-/].*)$/;
    onResolve({ filter }, ({ path }) => ({ path, namespace: 'stub' }));
    onLoad({ filter, namespace: 'stub' }, ({ path }) => ({
      contents: /^react-native./.test(path)
        ? 'module.exports = {}'
        : `module.exports = require('./${basename(path)}-stub')`,
      resolveDir: FOLDER,
    }));
  },
};
let iosRuntime;

export async function buildWidgetExtension() {
  iosRuntime ??= await build({
    entryPoints: [`${FOLDER}/index.ts`],
    bundle: true,
    write: false,
    jsx: 'automatic',
    plugins: [stubs],
  });
}

/** The script that expo-widgets gives its extension, where an app's layout runs with nothing else of the app. */
function widgetExtension() {
  const extension = vm.createContext({ __DEV__: false });
  vm.runInContext(iosRuntime.outputFiles[0].text, extension);
  return extension;
}

const partsOf = (node) =>
  node?.props ? [node.props, ...[node.children ?? node.props.children].flat().flatMap(partsOf)] : [];

/** The app's widget on the home screen. It keeps what was last drawn, whatever becomes of the app's process. */
export class Widget {
  constructor(device) {
    this.device = device;
  }

  androidModule(app) {
    const draw = (trees, name) => name === NAME && (this.trees = trees);
    return { drawWidgetById: draw, ...app.later({ getWidgetInfo: () => [ON_HOME_SCREEN] }) };
  }

  iosModule() {
    const handOver = (name, layout) => ({
      updateTimeline: (timeline) => {
        if (/[:,[]null\b/.test(JSON.stringify(timeline))) throw new Error('UserDefaults cannot hold null');
        if (name === NAME) Object.assign(this, { layout, timeline });
      },
    });
    return { Widget: new Proxy(class {}, { construct: (_, args) => handOver(...args) }) };
  }

  /** The properties of each of its views, outermost first. */
  parts(colorScheme = 'light') {
    if (!this.timeline) return partsOf(this.trees?.[colorScheme]);
    const { props } = this.timeline.findLast(({ timestamp }) => timestamp <= this.device.now());
    const extension = widgetExtension();
    vm.runInContext(`__expoWidgetLayout = ${this.layout}`, extension);
    return partsOf(extension.__expoWidgetRender(props, { colorScheme, widgetFamily: 'systemMedium' }));
  }

  get text() {
    return this.parts()
      .flatMap(({ text }) => text ?? [])
      .join(' | ');
  }

  button(name) {
    const labelOf = (part) => part.accessibilityLabel ?? part.modifiers?.find(({ label }) => label)?.label;
    return this.parts().find((part) => labelOf(part) === name);
  }

  /** On iOS a button is a link. On Android it runs a task with no screen. */
  async press({ destination, clickAction, clickActionData }) {
    if (destination) return this.device.open(destination);
    const click = { widgetAction: 'WIDGET_CLICK', clickAction, clickActionData: JSON.stringify(clickActionData) };
    const app = this.device.startProcess();
    const id = randomUUID();
    await app.runTask(id, () =>
      app.call('AppRegistry', 'startHeadlessTask', id, 'RNWidgetBackgroundTask', { ...ON_HOME_SCREEN, ...click }),
    );
  }
}
