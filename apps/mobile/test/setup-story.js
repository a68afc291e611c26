// A capture is a file whose text is the size that its PNG would have. The rule
// is view-shot's own: points times the screen's scale on iOS, pixels on Android.
jest.mock("react-native-view-shot", () => ({
  captureRef: jest.fn(async (_view, { width, height }) => {
    const { PixelRatio, Platform } = require("react-native");
    const isIos = Platform.OS === "ios";
    const scale = isIos ? PixelRatio.get() : 1;
    const { File } = require("expo-file-system");
    const file = new File("file:///tmp/capture.png");
    file.write(`${width * scale}x${height * scale}`);
    return isIos ? "/tmp/capture.png" : file.uri;
  }),
}));

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn(async () => {}) }));

require("./native").fileSystem.File.prototype.copy ??= async function (target) {
  target.write(await this.text());
};
