package apitest

import (
	"bytes"
	"io"
	"net/http"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"

	"boothnote.app/server"
)

// LoadSpec returns the parsed openapi.yaml.
var LoadSpec = sync.OnceValues(func() (*openapi3.T, error) {
	return openapi3.NewLoader().LoadFromData(server.OpenAPI)
})

// validateResponse checks a response against its operation, or against the shared failure
// response if the request matches no operation.
func validateResponse(request *http.Request, response Response) error {
	spec, err := LoadSpec()
	if err != nil {
		return err
	}
	operation := findOperation(spec, request)
	if operation == nil {
		failure := spec.Components.Responses["Failure"].Value
		operation = &openapi3.Operation{Responses: openapi3.NewResponses(openapi3.WithName("default", failure))}
	}
	isFile := response.Status == http.StatusOK && !strings.HasPrefix(response.Header.Get("Content-Type"), "application/json")
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{
			Request: request,
			Route:   &routers.Route{Spec: spec, Operation: operation},
		},
		Status:  response.Status,
		Header:  response.Header,
		Body:    io.NopCloser(bytes.NewReader(response.Body)),
		Options: &openapi3filter.Options{IncludeResponseStatus: true, ExcludeResponseBody: isFile},
	})
}

func findOperation(spec *openapi3.T, request *http.Request) *openapi3.Operation {
	mux := http.NewServeMux()
	for path := range spec.Paths.Map() {
		mux.Handle(path, http.NotFoundHandler())
	}
	_, path := mux.Handler(request)
	if path == "" {
		return nil
	}
	return spec.Paths.Value(path).GetOperation(request.Method)
}
