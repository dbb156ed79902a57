module.exports = {
  presets: ["babel-preset-expo"],
  overrides: [
    {
      // Metro's own module transform writes a getter for each export, and these two libraries have thousands.
      // Babel's writes an assignment. Both libraries import only ES modules, so they need no interop.
      test: (path) => /node_modules[\\/](effect|drizzle-orm)[\\/]/.test(path ?? ""),
      plugins: [["@babel/plugin-transform-modules-commonjs", { importInterop: "none" }]],
    },
  ],
};
