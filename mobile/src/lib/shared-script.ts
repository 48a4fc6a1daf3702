// A phone has one bundle. The web twin handles the scripts that the web build is split into.
export {};
