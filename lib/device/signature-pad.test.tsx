import { createContext, runInContext } from "node:vm";
import { act, render, screen } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { Component, createRef } from "react";
import { Platform } from "react-native";
import { silenceLogs } from "@/test/console-logs";

const BACKGROUND_COLOR = "#FFFFFF";

/** A canvas element whose image data is a JSON description of what has been painted. */
function createFakeCanvas() {
  const image = { backgroundColor: "transparent", dotCount: 0 };
  const clearImage = () => Object.assign(image, { backgroundColor: "transparent", dotCount: 0 });
  const context = {
    ...Object.fromEntries(
      ["scale", "beginPath", "closePath", "moveTo", "fill"].map((name) => [name, jest.fn()]),
    ),
    clearRect: clearImage,
    fillRect: () => (image.backgroundColor = context.fillStyle),
    arc: () => (image.dotCount += 1),
  };
  const listeners = {};
  return {
    style: {},
    set width(_widthPx) {
      clearImage();
    },
    getContext: () => context,
    getBoundingClientRect: () => ({ left: 0, top: 0 }),
    addEventListener: (name, listener) => (listeners[name] = listener),
    toDataURL: (mime) => `data:${mime};base64,${btoa(JSON.stringify(image))}`,
    drawDot() {
      const touches = [{ clientX: 40, clientY: 40 }];
      const event = {
        target: this,
        targetTouches: touches,
        changedTouches: touches,
        preventDefault: jest.fn(),
      };
      listeners.touchstart(event);
      listeners.touchend(event);
    },
  };
}

/** Runs the real script of the library's page against a fake canvas. */
class FakeWebView extends Component {
  canvas = createFakeCanvas();

  componentDidMount() {
    const resizeListeners = [];
    const postMessage = (data) => this.props.onMessage({ nativeEvent: { data } });
    const wrapper = { querySelector: (selector) => (selector === "canvas" ? this.canvas : null) };
    this.page = createContext({
      window: { ontouchstart: null, ReactNativeWebView: { postMessage } },
      document: { getElementById: () => wrapper, addEventListener: jest.fn() },
      ResizeObserver: jest.fn((listener) => ({ observe: () => resizeListeners.push(listener) })),
    });
    this.resizePage = () => resizeListeners.forEach((listener) => listener());
    this.injectJavaScript(/<script>(.*)<\/script>/s.exec(this.props.source.html)[1]);
    this.resizePage();
  }
  injectJavaScript(script) {
    if (this.page) runInContext(script, this.page);
  }
  render() {
    return null;
  }
}

jest.doMock("react-native-webview", () => ({ WebView: FakeWebView }));
jest.doMock("expo-crypto", () => ({ randomUUID: jest.requireActual("node:crypto").randomUUID }));
const { WebViewSignaturePad } = jest.requireActual("./signature-pad");

function getWebView() {
  return screen.UNSAFE_getByType(FakeWebView).instance;
}

function renderPad(onStrokeStart = jest.fn()) {
  const padRef = createRef();
  render(
    <WebViewSignaturePad
      ref={padRef}
      strokeColor="#111111"
      backgroundColor={BACKGROUND_COLOR}
      onStrokeStart={onStrokeStart}
    />,
  );
  return padRef.current;
}

async function readImage(pad) {
  return new File((await pad.readSignature()).uri).json();
}

afterEach(() => jest.useRealTimers());

test("reads a blank pad as undefined", async () => {
  expect(await renderPad().readSignature()).toBeUndefined();
});

test("reads a cleared pad as undefined", async () => {
  const pad = renderPad();
  getWebView().canvas.drawDot();

  pad.clearSignature();

  expect(await pad.readSignature()).toBeUndefined();
});

test("writes the signature to a PNG file in the cache directory", async () => {
  const pad = renderPad();
  getWebView().canvas.drawDot();

  expect(await pad.readSignature()).toEqual({
    uri: expect.stringContaining(Paths.cache.uri),
    mime: "image/png",
  });
});

test("saves every stroke on an opaque background", async () => {
  const pad = renderPad();
  getWebView().canvas.drawDot();
  getWebView().canvas.drawDot();

  expect(await readImage(pad)).toEqual({ backgroundColor: BACKGROUND_COLOR, dotCount: 2 });
});

test("keeps the strokes when the pad is resized", async () => {
  const pad = renderPad();
  getWebView().canvas.drawDot();

  getWebView().resizePage();

  expect((await readImage(pad)).dotCount).toBe(1);
});

test("reports the start of each stroke", () => {
  let strokeCount = 0;
  renderPad(() => (strokeCount += 1));

  getWebView().canvas.drawDot();
  getWebView().canvas.drawDot();

  expect(strokeCount).toBe(2);
});

test("restarts with a blank pad after the WebView's process is killed", async () => {
  silenceLogs();
  const pad = renderPad();
  const webView = getWebView();
  webView.canvas.drawDot();

  webView.page = undefined;
  act(() =>
    webView.props[Platform.select({ ios: "onContentProcessDidTerminate", android: "onRenderProcessGone" })](),
  );

  expect(await pad.readSignature()).toBeUndefined();
});

test("rejects a read after 5 seconds without a reply", async () => {
  jest.useFakeTimers();
  const pad = renderPad();
  getWebView().page = undefined;

  const pendingRead = pad.readSignature();
  jest.advanceTimersByTime(5_000);

  await expect(pendingRead).rejects.toThrow("READ_TIMEOUT_MS 5000");
});
