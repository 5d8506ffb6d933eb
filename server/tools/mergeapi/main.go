// Command mergeapi deep-merges the OpenAPI fragments in a directory into one document.
package main

import (
	"bytes"
	"flag"
	"fmt"
	"log"
	"os"
	"path/filepath"
	"slices"

	"go.yaml.in/yaml/v3"
)

const (
	baseFileName = "base.yaml"
	header       = "# Code generated from api/resources by scripts/generate. DO NOT EDIT.\n"
)

func main() {
	inputDirectory := flag.String("input", "", "directory of OpenAPI fragments")
	outputPath := flag.String("output", "", "path of the merged document")
	flag.Parse()

	document, err := mergeDirectory(*inputDirectory)
	if err != nil {
		log.Fatal(err)
	}
	if err := writeDocument(*outputPath, document); err != nil {
		log.Fatal(err)
	}
}

// mergeDirectory merges base.yaml, then the other fragments in lexical order.
func mergeDirectory(directory string) (*yaml.Node, error) {
	paths, err := filepath.Glob(filepath.Join(directory, "*.yaml"))
	if err != nil {
		return nil, fmt.Errorf("list fragments: %w", err)
	}
	basePath := filepath.Join(directory, baseFileName)
	paths = slices.DeleteFunc(paths, func(path string) bool { return path == basePath })

	document := &yaml.Node{Kind: yaml.MappingNode}
	for _, path := range slices.Insert(paths, 0, basePath) {
		if err := mergeFile(document, path); err != nil {
			return nil, fmt.Errorf("merge %s: %w", path, err)
		}
	}
	return document, nil
}

func mergeFile(document *yaml.Node, path string) error {
	content, err := os.ReadFile(path)
	if err != nil {
		return err
	}
	var fragment yaml.Node
	if err := yaml.Unmarshal(content, &fragment); err != nil {
		return err
	}
	if len(fragment.Content) == 0 {
		return nil
	}
	return mergeMapping(document, fragment.Content[0], "")
}

// mergeMapping adds the entries of source to target. It fails when both define the same non-mapping value.
func mergeMapping(target, source *yaml.Node, keyPath string) error {
	if target.Kind != yaml.MappingNode || source.Kind != yaml.MappingNode {
		return fmt.Errorf("%s is defined twice", keyPath)
	}
	for entry := range slices.Chunk(source.Content, 2) {
		key, value := entry[0], entry[1]
		existing := findValue(target, key.Value)
		if existing == nil {
			target.Content = append(target.Content, key, value)
		} else if err := mergeMapping(existing, value, keyPath+"/"+key.Value); err != nil {
			return err
		}
	}
	return nil
}

func findValue(mapping *yaml.Node, key string) *yaml.Node {
	for entry := range slices.Chunk(mapping.Content, 2) {
		if entry[0].Value == key {
			return entry[1]
		}
	}
	return nil
}

func writeDocument(path string, document *yaml.Node) error {
	output := bytes.NewBufferString(header)
	encoder := yaml.NewEncoder(output)
	encoder.SetIndent(2)
	if err := encoder.Encode(document); err != nil {
		return fmt.Errorf("encode %s: %w", path, err)
	}
	return os.WriteFile(path, output.Bytes(), 0o600)
}
