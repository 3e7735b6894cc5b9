/** The functions of modules/messages-host, behaving as its Swift does, and the drawer behind them. */
export function fakeMessages() {
  const listeners = { onChange: new Set(), onResign: new Set() };
  const emit = (event) => listeners[event].forEach((listener) => listener({}));

  const drawer = {
    isOpen: true,
    state: {
      localId: 'ME',
      remoteIds: ['SAM', 'ANA'],
      isExpanded: false,
      keyboardGuideHeight: 34,
      bottomInset: 34,
      bodyFontSize: 17,
    },
    events: Object.keys(listeners),
    publish(change) {
      drawer.state = { ...drawer.state, ...change };
      emit('onChange');
    },
    resign() {
      drawer.isOpen = false;
      emit('onResign');
    },
  };

  const whileOpen = (body = () => {}) =>
    jest.fn(async (...args) => {
      if (!drawer.isOpen) throw new Error('The drawer is not open in a conversation');
      return body(...args);
    });

  const messages = {
    getState: () => drawer.state,
    excludeFromBackup: jest.fn(),
    setExpanded: whileOpen((isExpanded) => {
      // Asking for the current style starts no transition.
      if (isExpanded !== drawer.state.isExpanded) setTimeout(drawer.publish, 300, { isExpanded });
    }),
    reveal: whileOpen(),
    insertAttachment: whileOpen(),
    openContainer: whileOpen(() => true),
    addListener(event, listener) {
      listeners[event].add(listener);
      return { remove: () => listeners[event].delete(listener) };
    },
  };

  return { messages, drawer };
}
