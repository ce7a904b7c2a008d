// uuid needs crypto.getRandomValues.
import 'react-native-get-random-values';

// partysocket copies each incoming message into a MessageEvent, and drops it when that class is missing.
globalThis.MessageEvent ??= class MessageEvent extends Event {
  constructor(type, options) {
    super(type);
    this.data = options.data;
  }
};
