generator client {
  provider            = "prisma-client"
  output              = "../../src/platform/generated"
  moduleFormat        = "esm"
  importFileExtension = ""
}

datasource db {
  provider = "postgresql"
}
