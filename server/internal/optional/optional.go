// Package optional converts between values and the pointers that represent optional API fields and nullable columns.
package optional

import "github.com/oapi-codegen/nullable"

// Or returns the value of pointer, or fallback if pointer is nil.
func Or[T any](pointer *T, fallback T) T {
	if pointer == nil {
		return fallback
	}
	return *pointer
}

// NonZero returns a pointer to value, or nil if value is the zero value.
func NonZero[T comparable](value T) *T {
	var zero T
	if value == zero {
		return nil
	}
	return &value
}

// Patch applies a nullable PATCH field to current: absent keeps it, null clears it, and a value replaces it.
func Patch[T any](field nullable.Nullable[T], current *T) *T {
	switch {
	case !field.IsSpecified():
		return current
	case field.IsNull():
		return nil
	default:
		return new(field.MustGet())
	}
}

// Is reports whether pointer is not nil and points to value.
func Is[T comparable](pointer *T, value T) bool {
	return pointer != nil && *pointer == value
}

// Equal reports whether left and right are both nil or point to equal values.
func Equal[T comparable](left, right *T) bool {
	return left == right || (right != nil && Is(left, *right))
}
