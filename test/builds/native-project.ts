import { execFile } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { promisify } from "node:util";
import { AndroidConfig } from "expo/config-plugins.js";

const CONFIG_PATHS = ["app.config.ts", "package.json", "assets", "locales"];
const MANIFEST_PATH = "src/main/AndroidManifest.xml";

async function runTool(name: string, toolArguments: string[], directory: string, env = {}): Promise<string> {
  const { stdout } = await promisify(execFile)(resolve("node_modules/.bin", name), toolArguments, {
    cwd: directory,
    env: { ...process.env, ...env },
  });
  return stdout;
}

/** Generates `android/` and `ios/` in a temporary directory, as EAS does before a build. Needs no SDK. */
export async function generateNativeProject(): Promise<string> {
  const directory = mkdtempSync(join(tmpdir(), "cairnfield-native-"));
  for (const path of CONFIG_PATHS) cpSync(path, join(directory, path), { recursive: true });
  symlinkSync(resolve("node_modules"), join(directory, "node_modules"));
  await runTool("expo", ["prebuild", "--no-install"], directory);
  return directory;
}

export async function readPublicConfig(env: Record<string, string>) {
  return JSON.parse(await runTool("expo", ["config", "--type", "public", "--json"], ".", env));
}

/** The parsed `AndroidManifest.xml` and `Info.plist` of a generated project. */
export async function readNativeConfig(directory: string) {
  const config = JSON.parse(await runTool("expo", ["config", "--type", "introspect", "--json"], directory));
  const { android, ios } = config._internal.modResults;
  return { manifest: android.manifest.manifest, infoPlist: ios.infoPlist };
}

async function listAndroidLibraryDirectories(): Promise<string[]> {
  const runAutolinking = async (command: string) =>
    JSON.parse(await runTool("expo-modules-autolinking", [command, "--platform", "android", "--json"], "."));
  const expoModules: { path: string }[] = Object.values(await runAutolinking("search"));
  const otherModules: { root: string }[] = Object.values(
    (await runAutolinking("react-native-config")).dependencies,
  );
  return [
    "node_modules/react-native/ReactAndroid",
    ...expoModules.map(({ path }) => join(path, "android")),
    ...otherModules.map(({ root }) => join(root, "android")),
  ];
}

/** The permissions that Gradle merges from the linked npm packages. Those of Maven artifacts are not known here. */
export async function listLibraryPermissions(): Promise<string[]> {
  const directories = await listAndroidLibraryDirectories();
  const manifestPaths = directories.map((directory) => join(directory, MANIFEST_PATH)).filter(existsSync);
  const manifests = await Promise.all(manifestPaths.map(AndroidConfig.Manifest.readAndroidManifestAsync));
  return manifests.flatMap(AndroidConfig.Permissions.getPermissions);
}
