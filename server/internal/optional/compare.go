package optional

// Is reports whether pointer is not nil and points to value.
func Is[T comparable](pointer *T, value T) bool {
	return pointer != nil && *pointer == value
}

// Equal reports whether left and right are both nil or point to equal values.
func Equal[T comparable](left, right *T) bool {
	return left == right || (right != nil && Is(left, *right))
}
