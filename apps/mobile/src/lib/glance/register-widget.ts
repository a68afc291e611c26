// The web build has no widgets. Each phone has a twin of this file.
export {};
