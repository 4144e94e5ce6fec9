/** Adds `element` to `parent[tagName]`, replacing any with its `android:name`, so prebuild can run repeatedly. */
module.exports = function setManifestElement(parent, tagName, element) {
  const name = element.$['android:name'];
  const otherElements = (parent[tagName] ?? []).filter((other) => other.$['android:name'] !== name);
  parent[tagName] = [...otherElements, element];
};
