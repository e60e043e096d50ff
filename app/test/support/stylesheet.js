// Stands in for the stylesheet, which only the bundler can compile.
