channels: [conda-forge]
dependencies:
  - python=3.12
  - pytorch-cpu=2.10
  - onnx=1.21
  - numpy
  - ruff=0.16
  - mypy=1.20
