// Package saybite embeds openapi.yaml, which go:embed can reach from this directory only.
package saybite

import _ "embed"

// OpenAPIDocument is the content of openapi.yaml.
//
//go:embed openapi.yaml
var OpenAPIDocument []byte
