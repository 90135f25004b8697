export const WINDOW = {width: 390, height: 844, scale: 3, fontScale: 1}

// Nothing is laid out here: every view is as wide as the window and this tall.
const BOX = {x: 0, y: 0, width: WINDOW.width, height: 300}

const flatten = (nodes) => nodes.flatMap((node) => [node, ...flatten(node.children)])
export const textOf = (node) =>
  flatten([node])
    .map(({props}) => props.text ?? '')
    .join('')

/** Fabric's side of the renderer: it keeps the tree that React commits, and sends it events. */
export function createViews({onCommit, later}) {
  let mounted = []
  let dispatch
  const laidOut = new Set()
  const all = () => flatten(mounted)

  function clone(node, children, props = {}) {
    return {...node, children: [...children], props: {...node.props, ...props}}
  }
  const send = (node, event, details = {}) =>
    dispatch(node.fiber, event, {target: node.tag, ...details})

  function layOut() {
    for (const node of all()) {
      if (!node.props.onLayout || laidOut.has(node.tag)) continue
      laidOut.add(node.tag)
      send(node, 'topLayout', {layout: BOX})
    }
  }

  const measuring = {
    measure: (_, answer) => answer(...Object.values(BOX), 0, 0),
    measureInWindow: (_, answer) => answer(...Object.values(BOX)),
    measureLayout: (_, __, ___, answer) => answer(...Object.values(BOX)),
    getBoundingClientRect: () => Object.values(BOX),
    setNativeProps() {},
  }

  const uiManager = {
    ...measuring,
    createNode: (tag, name, _, props, fiber) => ({
      tag,
      name,
      props: {...props},
      fiber,
      children: [],
    }),
    cloneNodeWithNewChildren: (node, children = []) => clone(node, children),
    cloneNodeWithNewProps: (node, props) => clone(node, node.children, props),
    cloneNodeWithNewChildrenAndProps: (node, props) => clone(node, [], props),
    createChildSet: () => [],
    appendChild: (parent, child) => parent.children.push(child),
    appendChildToSet: (set, child) => set.push(child),
    completeRoot(_, nodes) {
      mounted = nodes
      onCommit(all())
      later(layOut)
    },
    registerEventHandler: (handler) => (dispatch = handler),
    findShadowNodeByTag_DEPRECATED: (tag) => all().find((node) => node.tag === tag),
    unstable_getCurrentEventPriority() {},
    unstable_DiscreteEventPriority: 1,
    unstable_ContinuousEventPriority: 2,
    unstable_IdleEventPriority: 3,
    dispatchCommand() {},
    sendAccessibilityEvent() {},
    setIsJSResponder() {},
  }

  function tap(node) {
    const touch = {identifier: 0, target: node.tag, pageX: 1, pageY: 1, timestamp: Date.now()}
    send(node, 'topTouchStart', {...touch, touches: [touch], changedTouches: [touch]})
    send(node, 'topTouchEnd', {...touch, touches: [], changedTouches: [touch]})
  }

  /** What one of react-native-screens' screens holds. Its id starts with the route's name. */
  const onScreen = (route) =>
    flatten(all().filter(({props}) => props.screenId?.startsWith(`${route}-`)))

  return {uiManager, dom: {...measuring, linkRootNode: () => ({})}, all, onScreen, send, tap}
}
