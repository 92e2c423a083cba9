# Untested: this image has never been built. See docs/operations.md.
FROM golang:1.26 AS build
WORKDIR /source
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /output/boothnote ./cmd/boothnote && mkdir /output/media

FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /output/boothnote /usr/local/bin/boothnote
# A new named volume takes its owner from this directory.
COPY --from=build --chown=65532:65532 /output/media /var/lib/boothnote/media
ENV MEDIA_DIRECTORY=/var/lib/boothnote/media
EXPOSE 8080
ENTRYPOINT ["/usr/local/bin/boothnote"]
CMD ["serve"]
