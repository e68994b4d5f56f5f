generator client {
  provider            = "prisma-client"
  output              = "../../src/platform/generated"
  moduleFormat        = "esm"
  importFileExtension = ""
  // Plans are cached, so the small compiler costs no speed and holds less memory.
  compilerBuild       = "small"
  // An order and its eight relations are then one query, and so one snapshot.
  previewFeatures     = ["relationJoins"]
}

datasource db {
  provider = "postgresql"
}
