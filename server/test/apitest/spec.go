package apitest

import (
	"cmp"
	"encoding/json"
	"fmt"
	"net/http"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"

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
	declared := spec.Components.Responses["Failure"]
	if operation := findOperation(spec, request); operation != nil {
		declared = cmp.Or(operation.Responses.Status(response.Status), operation.Responses.Default())
	}
	if declared == nil {
		return fmt.Errorf("status %d is not declared", response.Status)
	}
	if len(declared.Value.Content) == 0 {
		return nil
	}
	contentType := response.Header.Get("Content-Type")
	mediaType := declared.Value.Content.Get(contentType)
	if mediaType == nil {
		return fmt.Errorf("content type %q is not declared for status %d", contentType, response.Status)
	}
	if contentType != "application/json" {
		return nil
	}
	var body any
	if err := json.Unmarshal(response.Body, &body); err != nil {
		return err
	}
	// openapi3filter.ValidateResponse would compile the schema again for every response.
	return mediaType.Schema.Value.VisitJSON(body)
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
