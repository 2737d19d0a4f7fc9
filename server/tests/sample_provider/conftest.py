import sys
from pathlib import Path

# The `dev` package is in the repository root.
sys.path.append(str(Path(__file__).parents[3]))
