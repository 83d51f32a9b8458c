// A phone has every screen in its bundle; see the web twin.
export {};
