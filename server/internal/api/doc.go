// Package api holds the types and the server interface generated from openapi.yaml.
package api
