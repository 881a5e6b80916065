FROM golang:1.26 AS build
WORKDIR /src
COPY go.mod go.sum ./
RUN go mod download
COPY . .
RUN CGO_ENABLED=0 go build -trimpath -o /kilocycle ./cmd/kilocycle

# The base image supplies the root certificates and an unprivileged user.
FROM gcr.io/distroless/static-debian12:nonroot
COPY --from=build /kilocycle /kilocycle
EXPOSE 8080
ENTRYPOINT ["/kilocycle"]
CMD ["serve"]
