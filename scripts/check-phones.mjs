// Exports both phone bundles and generates both native projects, then checks what
// they hold. It compiles nothing, so it needs neither platform's tools.
import assert from "node:assert/strict";
import { execSync } from "node:child_process";
import fs from "node:fs";

const OUT = "dist";
const PROJECT = `${OUT}/native`;

/** Android grants these at install, with no prompt. */
const HARMLESS_PERMISSIONS = ["DETECT_SCREEN_CAPTURE", "VIBRATE"];

const expo = (command) =>
  execSync(`npm run -s expo -- ${command}`, {
    stdio: ["ignore", "ignore", "inherit"],
  });
const read = (file) => fs.readFileSync(file, "utf8");
const filesIn = (folder, pattern) =>
  fs
    .readdirSync(folder, { recursive: true })
    .filter((file) => pattern.test(file))
    .map((file) => `${folder}/${file}`);

function checkBundle(platform) {
  const [map] = filesIn(`${OUT}/_expo/static/js/${platform}`, /\.map$/);
  const ours = JSON.parse(read(map)).sources.filter(
    (source) => !source.includes("node_modules"),
  );
  assert(
    ours.includes("/device/hasher.ts") && ours.includes("/app/lock.tsx"),
    "The bundle lacks the app",
  );
  assert.deepEqual(
    ours.filter((source) => /\/(dev|test|e2e|bench|__tests__)\//.test(source)),
    [],
  );
  console.log(
    `${platform} bundle: ${ours.length} of our files, none from dev/ or test/`,
  );
}

function checkAndroid() {
  const main = `${PROJECT}/android/app/src/main/AndroidManifest.xml`;
  const libraries = Object.keys(JSON.parse(read("package-lock.json")).packages)
    .map((folder) => `${folder}/android/src/main/AndroidManifest.xml`)
    .filter(fs.existsSync);
  const tags = [
    main,
    main.replace("/main/", "/release/"),
    ...libraries,
  ].flatMap((file) => read(file).match(/<uses-permission[^>]+>/g) ?? []);

  const nameOf = (tag) => /android:name="[\w.]*?(\w+)"/.exec(tag)[1];
  const removed = tags
    .filter((tag) => tag.includes('tools:node="remove"'))
    .map(nameOf);
  const asked = [...new Set(tags.map(nameOf))]
    .filter((name) => !removed.includes(name))
    .sort();
  assert.deepEqual(asked, HARMLESS_PERMISSIONS);
  assert.match(read(main), /android:allowBackup="false"/);
  console.log(
    `Android release: no network, no cloud backup, and only ${asked.join(" and ")}`,
  );
}

function checkIos() {
  const plist = read(`${PROJECT}/ios/Bunting/Info.plist`);
  assert.doesNotMatch(plist, /UsageDescription|UIFileSharingEnabled/);
  assert.match(plist, /UIApplicationSceneManifest/);
  console.log("iOS: no permission, and no file sharing");
}

expo(
  `export --platform ios --platform android --no-bytecode --output-dir ${OUT} --source-maps`,
);
checkBundle("ios");
checkBundle("android");

// In a copy, so that a developer's own ios/ and android/ are left alone.
for (const part of ["app.json", "package.json", "assets", "plugins"]) {
  fs.cpSync(part, `${PROJECT}/${part}`, { recursive: true });
}
expo(
  `prebuild ${PROJECT} --no-install --template ./node_modules/expo/template.tgz`,
);
checkAndroid();
checkIos();
fs.rmSync(PROJECT, { recursive: true });
