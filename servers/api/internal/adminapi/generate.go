// Package adminapi holds the types, the Gin server interface and the client of the /admin routes,
// generated from openapi.yaml.
package adminapi

//go:generate go tool oapi-codegen -config codegen.yaml ../../openapi.yaml
