// Stand-ins for native modules, over the memory of the current test phone.
const { createHash, randomBytes } = require("node:crypto");

const device = { phone: null, cookies: {}, networkListeners: new Set() };
const asModule = (value) => ({ __esModule: true, default: value });

const expoFetch = { fetch: (...call) => device.phone.standIn.fetch(...call) };

const asyncStorage = asModule({
  getItem: (key) => device.phone.storage.getItem(key),
  setItem: (key, value) => device.phone.storage.setItem(key, value),
  multiRemove: (keys) => device.phone.storage.multiRemove(keys),
  getAllKeys: () => device.phone.storage.getAllKeys(),
});

const keychainCall = (method) =>
  jest.fn(async (key, value) => {
    if (!/^[\w.-]+$/.test(key)) throw new Error(`Invalid key: ${key}`);
    return device.phone.secrets[method](key, value);
  });

const secureStore = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, this device only",
  getItemAsync: keychainCall("get"),
  setItemAsync: keychainCall("set"),
  deleteItemAsync: keychainCall("remove"),
};

// Files are keyed by their path below the app's own catalog folder.
const CATALOG = "file:///documents/catalog/";
const keyOf = (uri) => uri.replace(CATALOG, "");
const uriOf = (key) => (key.startsWith("file:") ? key : CATALOG + key);

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join("/");
    this.name = this.uri.split("/").at(-1);
  }
  create() {}
}

class File extends Entry {
  get exists() {
    return device.phone.files.values.has(keyOf(this.uri));
  }
  get size() {
    return Buffer.byteLength(
      device.phone.files.values.get(keyOf(this.uri)) ?? "",
    );
  }
  async text() {
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return device.phone.files.getItem(keyOf(this.uri));
  }
  write(content) {
    device.phone.files.beforeWrite(keyOf(this.uri));
    device.phone.files.values.set(keyOf(this.uri), content);
  }
  delete() {
    if (!device.phone.files.values.delete(keyOf(this.uri)))
      throw new Error(`No such file: ${this.uri}`);
  }
}

class Directory extends Entry {
  get exists() {
    return this.list().length > 0;
  }
  list() {
    return [...device.phone.files.values.keys()]
      .map(uriOf)
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

const fileSystem = {
  File,
  Directory,
  Paths: {
    document: new Directory("file:///documents"),
    cache: new Directory("file:///cache"),
  },
};

const crypto = {
  CryptoDigestAlgorithm: { SHA256: "sha256" },
  CryptoEncoding: { BASE64: "base64" },
  getRandomBytes: (count) => new Uint8Array(randomBytes(count)),
  digestStringAsync: async (algorithm, text, { encoding }) =>
    createHash(algorithm).update(text).digest(encoding),
};

const network = {
  getNetworkStateAsync: async () => ({
    isConnected: !device.phone.standIn.has("offline"),
  }),
  addNetworkStateListener(listener) {
    device.networkListeners.add(listener);
    return { remove: () => device.networkListeners.delete(listener) };
  },
};

const cookieManager = asModule({
  get: async () =>
    Object.fromEntries(
      Object.entries(device.cookies).map(([name, value]) => [
        name,
        { name, value },
      ]),
    ),
  clearAllStores: async () => void (device.cookies = {}),
});

const hostView = (testID) => (props) =>
  require("react").createElement(require("react-native").View, {
    testID,
    ...props,
  });

const webView = { WebView: hostView("web-view") };

const video = {
  useVideoPlayer: (source) => ({
    source,
    status: "readyToPlay",
    play() {},
    addListener: () => ({ remove() {} }),
  }),
  VideoView: hostView("video"),
};

module.exports = {
  device,
  expoFetch,
  asyncStorage,
  secureStore,
  fileSystem,
  crypto,
  network,
  cookieManager,
  webView,
  video,
};
