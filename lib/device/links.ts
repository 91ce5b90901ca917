import * as Linking from "expo-linking";

export interface Links {
  /** Resolves to the link that came while no listener was added, such as the launch link, one time only. */
  getInitialUrl: () => Promise<string | undefined>;
  /** Returns a function that removes the listener. */
  addUrlListener: (listener: (url: string) => void) => () => void;
}

/** `withoutStaleLaunchLink` in `app.config.ts` stops a recreated Android activity from repeating its link. */
export const expoLinks: Links = {
  getInitialUrl: () => {
    // Unlike `getInitialURL`, this includes a link that Android delivers while it restores a killed process.
    const url = Linking.getLinkingURL();
    Linking.clearInitialURL();
    return Promise.resolve(url ?? undefined);
  },
  addUrlListener: (listener) => {
    const subscription = Linking.addEventListener("url", ({ url }) => {
      // expo-linking stores every link as the initial URL.
      Linking.clearInitialURL();
      listener(url);
    });
    return () => subscription.remove();
  },
};
