package main

import (
	"os"
	"runtime/debug"
)

// importMemoryLimitBytes keeps an import under 300 MB. Without a limit, Go lets garbage grow as
// large as the live heap.
const importMemoryLimitBytes = 220 << 20

// limitImportMemory sets the runtime's soft limit, unless the operator has set GOMEMLIMIT.
func limitImportMemory() {
	if os.Getenv("GOMEMLIMIT") == "" {
		debug.SetMemoryLimit(importMemoryLimitBytes)
	}
}
