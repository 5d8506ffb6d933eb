module cubby/tools

go 1.26.8
