module kilocycle.app/server

go 1.26.0
