import { inert } from './react-native-modules';

const SAFE_AREA = { insets: { top: 47, bottom: 34, left: 0, right: 0 } };

/** Reanimated tells a native object by its claim to have any property, and then passes it on as it is. */
const hostObject = (node) => new Proxy(node, { has: () => true });

const textOf = (node) => (node.type === 'RCTRawText' ? node.props.text : node.children.map(textOf).join(''));
const isHidden = ({ props }) =>
  props.accessibilityElementsHidden ||
  props.importantForAccessibility === 'no-hide-descendants' ||
  props.display === 'none' ||
  props.activityState === 0;

function* visibleIn(nodes) {
  for (const node of nodes.filter((each) => !isHidden(each))) {
    yield node;
    yield* visibleIn(node.type === 'RNSScreenStack' ? node.children.slice(-1) : node.children);
  }
}

/** The tree of native views that React commits through Fabric, read as a screen reader would read it. */
export class Screen {
  #roots = [];
  #dispatch;

  constructor(own) {
    this.own = own;
  }

  fabric = inert({
    createNode: (tag, type, _root, props, handle) => {
      const view = { tag, type, props: props ?? {}, handle, children: [] };
      if (type === 'RNCSafeAreaProvider') setImmediate(() => this.send(view, 'topInsetsChange', SAFE_AREA));
      return hostObject(view);
    },
    cloneNodeWithNewProps: (node, props) => hostObject({ ...node, props: { ...node.props, ...props } }),
    cloneNodeWithNewChildren: (node) => hostObject({ ...node, children: [] }),
    cloneNodeWithNewChildrenAndProps: (node, props) =>
      hostObject({ ...node, props: { ...node.props, ...props }, children: [] }),
    appendChild: (parent, child) => parent.children.push(child),
    createChildSet: () => [],
    appendChildToSet: (set, child) => set.push(child),
    completeRoot: (_root, set) => {
      this.#roots = set;
      this.onCommit?.();
    },
    registerEventHandler: (handler) => (this.#dispatch = handler),
  });

  get views() {
    return [...visibleIn(this.#roots)];
  }

  get text() {
    return this.views
      .filter(({ type }) => type === 'RCTText')
      .map(textOf)
      .join(' | ');
  }

  /** The topmost view with this accessible name, or with one that matches it. */
  named(name) {
    const matches = (label) => (typeof name === 'string' ? label === name : name.test(label));
    const labelled = this.views.findLast(({ props }) => props.accessibilityLabel && matches(props.accessibilityLabel));
    return labelled ?? this.views.findLast((view) => view.type === 'RCTText' && matches(textOf(view)));
  }

  send(view, event, payload) {
    this.#dispatch(view.handle, event, this.own({ target: view.tag, ...payload }));
  }

  touch(view, timestamp) {
    const finger = { identifier: 0, target: view.tag, pageX: 1, pageY: 1, locationX: 1, locationY: 1, timestamp };
    this.send(view, 'topTouchStart', { ...finger, touches: [finger], changedTouches: [finger] });
    this.send(view, 'topTouchEnd', { ...finger, touches: [], changedTouches: [finger] });
  }
}
